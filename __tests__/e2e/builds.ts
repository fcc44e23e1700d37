import path from 'node:path';
import { BUILD_DIR } from '@/scripts/common/paths';

export const BUILD_DIRECTORIES = {
  operator: path.join(BUILD_DIR, 'e2e/operator'),
  dev: path.join(BUILD_DIR, 'e2e/dev'),
  production: path.join(BUILD_DIR, 'e2e/production'),
};
