import type {
  AppStateAdapter,
  CrashReporterAdapter,
  LinksAdapter,
  SharingAdapter,
} from '../../apps/mobile/src/platform/system';
import { recordCall, type FakePhoneRecordStore } from './fakePhoneRecords';
import { watchField, type FakePhoneStore } from './fakePhoneState';

export function createFakeAppState(store: FakePhoneStore): AppStateAdapter {
  return {
    isInForeground: () => store.getState().isInForeground,
    watchForegroundState: (onChange) => watchField(store, 'isInForeground', onChange),
  };
}

export function createFakeLinks(records: FakePhoneRecordStore): LinksAdapter {
  return {
    openUrl: (url) =>
      recordCall(records, ({ openedUrls }) => ({ openedUrls: [...openedUrls, url] })),
    openDirections: ({ lat, lng }) =>
      recordCall(records, ({ openedDirections }) => ({
        openedDirections: [...openedDirections, { lat, lng }],
      })),
  };
}

export function createFakeSharing(records: FakePhoneRecordStore): SharingAdapter {
  return {
    copyText: (text) =>
      recordCall(records, ({ copiedTexts }) => ({ copiedTexts: [...copiedTexts, text] })),
    shareJsonFile: (fileName, json) =>
      recordCall(records, ({ sharedFiles }) => ({
        sharedFiles: [...sharedFiles, { fileName, json }],
      })),
    shareDocument: (html) =>
      recordCall(records, ({ sharedDocuments }) => ({
        sharedDocuments: [...sharedDocuments, html],
      })),
    printDocument: (html) =>
      recordCall(records, ({ printedDocuments }) => ({
        printedDocuments: [...printedDocuments, html],
      })),
  };
}

export function createFakeCrashReporter(records: FakePhoneRecordStore): CrashReporterAdapter {
  return {
    reportError: (error) => records.setState(({ errors }) => ({ errors: [...errors, error] })),
    setScreenName: (screenName) => records.setState({ screenName }),
  };
}
