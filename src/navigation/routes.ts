import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LogFilter } from '../domain/catch';
import type { PreparedPhoto } from '../domain/catchForm';
import type { CardFilter } from '../domain/exam/cardProgress';
import type { ExamSelection } from '../domain/exam/question';
import type { Jurisdiction, StateCode } from '../domain/region';

/** Registered in every stack, so that they open on top of whatever links to them. */
type DetailRoutes = {
  CatchDetail: { catchId: string };
  SpeciesDetail: { speciesId: string; stateCode?: StateCode };
  SpeciesCompare: { speciesId: string; otherSpeciesId: string; stateCode?: StateCode };
};

type LogRoutes = { CatchList: LogFilter | undefined };
type SpeciesRoutes = { SpeciesList: { stateCode?: StateCode } | undefined };
type MapRoutes = { Map: { spotId?: string } | undefined };

export type TabRoutes = {
  LogTab: NavigatorScreenParams<LogRoutes> | undefined;
  SpeciesTab: NavigatorScreenParams<SpeciesRoutes> | undefined;
  MapTab: NavigatorScreenParams<MapRoutes> | undefined;
  ExamTab: undefined;
  HomeTab: undefined;
};

export interface CatchEditorParams {
  /** Edits this catch. Without it, the other parameters prefill a new one. */
  catchId?: string;
  speciesId?: string;
  spotId?: string;
  /** The state whose rules the user has just seen. A spot's own state takes precedence. */
  stateCode?: Jurisdiction;
  /** The editor takes over these files and deletes them when it closes. */
  photo?: PreparedPhoto;
  scannerConfidence?: number;
  shouldPickSpecies?: boolean;
  /** Set by the spot editor when it returns. */
  createdSpotId?: string;
}

export interface SpotEditorParams {
  /** Edits this spot. Without it, the other parameters prefill a new one. */
  spotId?: string;
  lat?: number;
  lon?: number;
  waterId?: string;
  /** Saving returns to the catch editor with `createdSpotId`. */
  isForCatch?: boolean;
}

/** These cover the tab bar. */
type FullScreenRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CatchEditor: CatchEditorParams | undefined;
  Export: Pick<LogFilter, 'speciesId' | 'year'>;
  /** A species profile that was opened from a scan sets `chosenSpeciesId` when it returns. */
  Scanner: { chosenSpeciesId?: string; stateCode?: StateCode } | undefined;
  SpotEditor: SpotEditorParams;
  ImageViewer: { uri: string; label: string; isIllustration?: boolean };
  Flashcards: ExamSelection & CardFilter;
  FishQuiz: undefined;
  SimulationIntro: ExamSelection;
  Simulation: { attemptId: string };
  SimulationResult: { attemptId: string };
  QuestionCatalog: { stateCode: StateCode };
  Settings: undefined;
  Backup: undefined;
  Notices: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type Routes = DetailRoutes &
  FullScreenRoutes &
  LogRoutes &
  SpeciesRoutes &
  MapRoutes & { Statistics: undefined; SpotList: undefined; ExamHome: undefined; Home: undefined };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
