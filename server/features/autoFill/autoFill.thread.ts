import { serveThread } from '../../platform/threads';
import { planWeek } from './planWeek';

await serveThread(planWeek);
