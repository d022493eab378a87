import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Carrier } from '../api/types';
import type { PaywallReason } from '../domain/pro';
import type { HandoverDetails } from '../domain/records';

export type TabParamList = {
  Search: undefined;
  Saved: undefined;
  Discover: undefined;
  Settings: undefined;
};

/** The routes of stacks/checkScreens.tsx. */
type CheckParamList = {
  /** `carrier` lets Result render before a snapshot arrives; `query` is printed in the PDF. */
  Result: { carrierId: string; carrier?: Carrier; query?: string };
  Company: { carrierId: string };
  Enforcement: { carrierId: string };
  RegisterHistory: { carrierId: string };
};

/** The routes of stacks/accountScreens.tsx. */
type AccountParamList = {
  Alerts: undefined;
  Note: { carrier: Carrier };
  Paywall: { reason: PaywallReason };
  DataSources: undefined;
  Privacy: undefined;
};

/** The routes of stacks/evidenceScreens.tsx. */
type EvidenceParamList = {
  PdfPreview: { carrierId: string; query?: string };
  ImportList: undefined;
  HandoverForm: Pick<HandoverDetails, 'subject' | 'query'>;
  Records: { carrierId?: string } | undefined;
  RecordDetail: { recordId: string };
  RecordPdf: { recordId: string };
  AuditPack: undefined;
  AuditPackPdf: undefined;
};

export type RootParamList = CheckParamList &
  AccountParamList &
  EvidenceParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type RootScreenProps<RouteName extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  RouteName
>;

type AppParamList = RootParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppParamList {}
  }
}
