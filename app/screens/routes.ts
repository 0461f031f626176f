import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MonthChoice } from '@/domain/month';
import type { Absence } from '@/domain/schemas';
import type { PrintTarget } from '@/stores/printing';

export type Routes = {
  Welcome: undefined;
  Home: undefined;
  Editor: { reportId: string };
  Signature: { reportId: string };
  Preview: PrintTarget;
  Client: { choice: MonthChoice; clientKey: string };
  /** A stored absence, or where a new one starts. */
  Absence: { absence: Absence } | { day: string; technicianId?: string };
  Settings: undefined;
  Companies: undefined;
  Company: { id: string } | undefined;
  Technicians: undefined;
  Technician: { id: string } | undefined;
  Template: undefined;
  Language: undefined;
  Backup: undefined;
  About: undefined;
  Upgrade: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** A tab's navigator hands these on to the stack. */
export interface TabProps {
  navigation: { navigate: RouteProps<'Home'>['navigation']['navigate'] };
}
