import type { Migration } from '@/data/migrations/migration';
import { ADD_PAGE_LEGENDS } from './addPageLegends';

export const VERSION_2_MIGRATION: Migration = [ADD_PAGE_LEGENDS];
