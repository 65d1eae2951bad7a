import type { RecordName } from '@/database/personal-records.table';
import type { Quantity } from '@/lib/format-quantities';
import { useFormat } from '@/lib/useFormat';

export function useRecordValue(): (name: RecordName, value: number) => Quantity {
  const format = useFormat();
  return (name, value) => {
    if (name === 'longest') return format.distance(value);
    return name === 'climb' ? format.climb(value) : format.clock(value);
  };
}
