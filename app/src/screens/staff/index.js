import { BannersPage } from './banners/BannersPage';
import { CompaniesPage } from './companies/CompaniesPage';
import { ConsultationPage } from './consultations/ConsultationPage';
import { ConsultationsPage } from './consultations/ConsultationsPage';
import { inConsole } from './frame/inConsole';
import { LogPage } from './LogPage';
import { OperatorPage } from './OperatorPage';
import { QueuePage } from './QueuePage';
import { RewardsPage } from './rewards/RewardsPage';
import { TicketPage } from './tickets/TicketPage';
import { DisputesPage, TicketsPage } from './tickets/TicketsPage';

export const StaffQueueScreen = inConsole(QueuePage);
export const StaffTicketsScreen = inConsole(TicketsPage);
export const StaffTicketScreen = inConsole(TicketPage);
export const StaffDisputesScreen = inConsole(DisputesPage);
export const StaffDisputeScreen = inConsole(TicketPage);
export const StaffConsultationsScreen = inConsole(ConsultationsPage);
export const StaffConsultationScreen = inConsole(ConsultationPage);
export const StaffCompaniesScreen = inConsole(CompaniesPage);

export const StaffBannersScreen = inConsole(BannersPage);
export const StaffRewardsScreen = inConsole(RewardsPage);

export const StaffOperatorScreen = inConsole(OperatorPage);
export const StaffLogScreen = inConsole(LogPage);
