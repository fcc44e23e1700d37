import { Notice } from '@/src/ui/Notice';

/** The provisional, past-season and reduced-time marks of a result. */
export function MarkList({ marks }: { marks: string[] }) {
  return marks.map((mark) => <Notice key={mark} message={mark} />);
}
