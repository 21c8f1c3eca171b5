import type { SqlConnection } from './database/sql-connection';
import type { FileSystem } from './files/file-system';
import type { Language } from './i18n/dictionary';
import type { Permissions } from './permissions/permissions';

export type Unsubscribe = () => void;

export interface Clock {
  getTimeMs(): number;
}

export interface IdGenerator {
  createId(): string;
}

export interface LocaleSource {
  readonly getLanguage: () => Language;
}

export interface AppLifecycle {
  readonly isForeground: () => boolean;
  readonly subscribe: (listener: () => void) => Unsubscribe;
}

export interface SharedFile {
  readonly uri: string;
  readonly mimeType: 'image/png' | 'application/gpx+xml' | 'application/zip';
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
}

/** The device services that more than one feature uses. */
export interface CoreServices {
  readonly appLifecycle: AppLifecycle;
  readonly appVersion: string;
  readonly clock: Clock;
  readonly fileSystem: FileSystem;
  readonly idGenerator: IdGenerator;
  readonly localeSource: LocaleSource;
  readonly openDatabaseConnection: () => Promise<SqlConnection>;
  readonly permissions: Permissions;
  readonly shareSheet: ShareSheet;
}
