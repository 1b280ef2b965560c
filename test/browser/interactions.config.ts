import { defineConfig } from '@playwright/test';
import browserConfig from './playwright.config';

export default defineConfig({ ...browserConfig, testMatch: 'interactions.bench.ts', workers: 1 });
