import type { Migration } from '@/data/migrations/migration';

export const VERSION_2_MIGRATION: Migration = [];
