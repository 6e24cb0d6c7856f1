import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

// Metro cannot import .sql files, so the app reads one JSON array of statements per migration.
const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()).filter(Boolean),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/migrations.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
