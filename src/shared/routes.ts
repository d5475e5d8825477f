import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { PairCode } from '../domain/pairCode';
import type { ShopType } from '../domain/shopTypes';
import type { StepLocation } from '../domain/steps';

export type TabParamList = {
  Library: undefined;
  Training: undefined;
  Scan: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Viewer: { procedureId: string; stepId?: string };
  /** A `procedureId` that is not stored yet opens a blank procedure, in `categoryId` if given. */
  ProcedureEditor: { procedureId: string; categoryId?: string };
  StepEditor: StepLocation;
  QuestionEditor: { procedureId: string; questionId: string };
  ShopTypeList: undefined;
  TemplateList: { shopType: ShopType };
  TemplatePreview: { templateKey: string };
  TrainingSession: { procedureId: string };
  Quiz: { procedureId: string; learnerId: string };
  Execution: { procedureId: string };
  LearnerList: undefined;
  LearnerDetail: { learnerId: string };
  PhotoCapture: StepLocation;
  VideoCapture: StepLocation;
  VoiceCapture: StepLocation;
  MediaViewer: { procedureId: string; mediaItemId: string };
  Print: { procedureId: string; stepId?: string };
  /** `procedureId` is preselected. */
  Share: { procedureId?: string };
  Receive: { pairCode: PairCode };
  Backup: undefined;
  Restore: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

export function useRouteParams<Name extends keyof RootParamList>(): RootParamList[Name] {
  return useRoute<RouteProp<RootParamList, Name>>().params as RootParamList[Name];
}
