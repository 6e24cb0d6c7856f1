import type { Page } from 'playwright-core';

/** Inserts `readingCount` glucose readings that end at the clock's time. Two of 50,000 are peaks. */
export function seedGlucoseReadings(page: Page, readingCount: number, intervalMinutes: number) {
  return page.evaluate(
    (options) => {
      const { db, clock } = vialnoteDev.store.context;
      db.executeSql(
        `WITH RECURSIVE series(n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM series WHERE n + 1 < ?1),
           readings(n, instant) AS (SELECT n, datetime(?3, -(n * ?2) || ' minutes') FROM series)
         INSERT INTO biometrics (id, updated_at, type, value, unit, recorded_at, local_date, utc_offset_minutes)
         SELECT 'reading-' || n, 0, 'glucose',
           CASE n WHEN 9000 THEN 188 WHEN 31000 THEN 58
             ELSE 92 + n / 1800 + abs(n % 9000 - 4500) / 400 + n * n % 7 END,
           'mg/dL', strftime('%Y-%m-%dT%H:%M:%fZ', instant), date(instant), 0
         FROM readings`,
        [options.readingCount, options.intervalMinutes, clock.getNow().toISOString()],
      );
      vialnoteDev.refreshQueries();
    },
    { readingCount, intervalMinutes },
  );
}
