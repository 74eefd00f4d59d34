export { requirePostgres as default } from '@rotaloom/dev/postgres';
