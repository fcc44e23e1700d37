import { z } from 'zod';

/** A schema's complaint about a JSON file, in a line that names the key. */
export const describeIssue = ({ path, message }: z.core.$ZodIssue) =>
  path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message;
