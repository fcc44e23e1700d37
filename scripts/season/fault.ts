export interface Fault {
  file: string;
  line?: number;
  column?: string;
  message: string;
}

export const faultAt = (
  { name }: { name: string },
  { line }: { line: number },
  column: string,
  message: string,
): Fault => ({ file: name, line, column, message });

export function describeFault({ file, line, column, message }: Fault): string {
  const place = [file, line && `line ${line}`, column && `column ${column}`];
  return `${place.filter(Boolean).join(', ')}: ${message}`;
}
