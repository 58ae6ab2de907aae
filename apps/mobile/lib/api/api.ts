import type {
  Capabilities,
  Check,
  CheckReply,
  CheckRequest,
  CodeRequest,
  DecideRequest,
  Decision,
  ExportFormat,
  Goal,
  GoalPatch,
  GoalRequest,
  HistoryPage,
  PlatformRequest,
  Profile,
  ProfilePatch,
  ReceiptRequest,
  ReflectRequest,
  Session,
  SyncPage,
  Usage,
  VerifyRequest,
} from '@forelook/contract';

export interface EncodedImage {
  mimeType: 'image/jpeg' | 'image/png';
  base64: string;
}

export interface HistoryRequest {
  decision?: Decision;
  q?: string;
  before?: string;
  cursor?: string;
  limit?: number;
}

export interface Credentials {
  token: string;
  /** Ends every request of the session, those under way and those to come. */
  signal?: AbortSignal;
  onUnauthorized?(): void;
}

/** The routes that need a session. */
export interface UserApi {
  signOut(): Promise<void>;
  profile(): Promise<Profile>;
  updateProfile(patch: ProfilePatch): Promise<Profile>;
  exportData(format: ExportFormat): Promise<string>;
  deleteHistory(): Promise<void>;
  deleteAccount(): Promise<void>;
  usage(): Promise<Usage>;

  checkLink(request: CheckRequest, signal?: AbortSignal): Promise<CheckReply>;
  checkImage(id: string, image: EncodedImage, signal?: AbortSignal): Promise<CheckReply>;
  cancelCheck(id: string): Promise<Check>;
  check(id: string): Promise<Check>;
  history(request: HistoryRequest): Promise<HistoryPage>;
  sync(cursor?: string): Promise<SyncPage>;
  decide(id: string, request: DecideRequest): Promise<Check>;
  reflect(id: string, request: ReflectRequest): Promise<Check>;
  deleteCheck(id: string): Promise<void>;
  /** What an image view needs to load a path on the API. */
  imageSource(path: string): { uri: string; headers: Record<string, string> };

  goals(): Promise<Goal[]>;
  createGoal(request: GoalRequest): Promise<Goal>;
  updateGoal(id: string, patch: GoalPatch): Promise<Goal>;
  deleteGoal(id: string): Promise<void>;

  verifyReceipt(request: ReceiptRequest): Promise<Profile>;
}

/** Forelook's server. Every call rejects with an `ApiError`. */
export interface Api {
  baseUrl: string;
  capabilities(): Promise<Capabilities>;
  requestCode(request: CodeRequest): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<Session>;
  signInWithPlatform(request: PlatformRequest): Promise<Session>;
  asUser(credentials: Credentials): UserApi;
}
