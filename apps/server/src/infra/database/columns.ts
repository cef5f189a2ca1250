import { utcTime, type Instant } from '@airline/domain/time';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that the code sees as an `Instant`. */
export const instant = customType<{ data: Instant; driverData: string | Date }>({
  dataType: () => 'timestamptz',
  toDriver: utcTime,
  fromDriver: (value) => new Date(value).getTime(),
});
