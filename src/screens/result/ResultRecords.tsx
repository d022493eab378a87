import type { CheckProps } from './CheckProps';

export function ResultRecords(_props: CheckProps): null {
  return null;
}
