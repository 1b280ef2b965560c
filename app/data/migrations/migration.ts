import type { SqlTransaction } from '@/data/database/Database';

/** SQL statements without parameters, or a function for a change that SQL alone cannot make. */
export type MigrationStep = string | ((transaction: SqlTransaction) => Promise<void>);

/** The steps of one schema version. They run in order, in one transaction. */
export type Migration = readonly MigrationStep[];
