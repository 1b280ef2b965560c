export * from '@/data/exchanges/speakers';
