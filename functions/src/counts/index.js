import { enqueueCountFold, foldCounts } from './foldedCounts.js';

export const eventHandlers = { countChanged: enqueueCountFold };

export const tasks = { foldCounts: { handler: foldCounts } };
