import type { ActivityType, SessionFigures } from '@wayfellow/core';
import { RECORD_NAMES, selectPersonalRecord } from '@/database/personal-records.table';
import type { PersonalRecord, RecordName } from '@/database/personal-records.table';
import type { AccountBase } from '../account-base';

/** A record is missing until a session sets it. */
export type RecordBook = Partial<Record<RecordName, PersonalRecord>>;

interface BeatenRecord {
  name: RecordName;
  oldValue: number | undefined;
  newValue: number;
}

export interface PersonalRecords {
  of(type: ActivityType): RecordBook;
  /** For a session that isn't saved yet. The first of its activity has nothing to beat. */
  beatenBy(type: ActivityType, figures: SessionFigures): BeatenRecord[];
}

export function createPersonalRecords({ database }: AccountBase): PersonalRecords {
  function of(type: ActivityType): RecordBook {
    const book: RecordBook = {};
    for (const name of RECORD_NAMES) {
      const record = selectPersonalRecord(database, type, name);
      if (record) book[name] = record;
    }
    return book;
  }

  function beatenBy(type: ActivityType, figures: SessionFigures): BeatenRecord[] {
    const book = of(type);
    if (figures.unrankedReason || !book.longest) return [];

    const values = { ...figures.bestEfforts, longest: figures.distanceM, climb: figures.elevGainM };
    return RECORD_NAMES.map((name) => ({
      name,
      oldValue: book[name]?.value,
      newValue: values[name] ?? 0,
    })).filter(isImprovement);
  }

  return { of, beatenBy };
}

function isImprovement({ name, oldValue, newValue }: BeatenRecord): boolean {
  if (newValue === 0) return false;
  if (oldValue === undefined) return true;
  return name === 'longest' || name === 'climb' ? newValue > oldValue : newValue < oldValue;
}
