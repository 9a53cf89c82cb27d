import { AuditLogScreen } from './AuditLogScreen';
import { CaseScreen } from './CaseScreen';
import { ModerationScreen } from './ModerationScreen';
import { ReportDetailsScreen } from './ReportDetailsScreen';
import { ReportSheet } from './ReportSheet';
import { SanctionScreen } from './SanctionScreen';

export const moderationRoutes = [
  { name: 'Report', component: ReportSheet, presentation: 'sheet' },
  { name: 'ReportDetails', component: ReportDetailsScreen },
  { name: 'Moderation', component: ModerationScreen },
  { name: 'ModerationCase', component: CaseScreen },
  { name: 'Sanction', component: SanctionScreen },
  { name: 'AuditLog', component: AuditLogScreen },
];
