// The route table: which screen each path shows, and to whom.

import { PATHS } from '#booth/routes.js'

import { BarcodeScreen } from './add/barcode-screen.jsx'
import { CatalogSearchScreen } from './add/catalog-search-screen.jsx'
import { MatchRecordScreen } from './add/match-record-screen.jsx'
import { TypeInScreen } from './add/type-in-screen.jsx'
import { CrateScreen } from './crate/crate-screen.jsx'
import { EditRecordScreen } from './crate/edit-record-screen.jsx'
import { EditTracksScreen } from './crate/edit-tracks-screen.jsx'
import { FilteredRecordsScreen } from './crate/filtered-records-screen.jsx'
import { PendingEditsScreen } from './crate/pending-edits-screen.jsx'
import { RecordScreen } from './crate/record-screen.jsx'
import { CueScreen } from './cue/cue-screen.jsx'
import { CsvImportScreen } from './imports/csv-import-screen.jsx'
import { ImportScreen } from './imports/import-screen.jsx'
import { ImportsScreen } from './imports/imports-screen.jsx'
import { PlaylistImportScreen } from './imports/playlist-import-screen.jsx'
import { InboxScreen } from './inbox/inbox-screen.jsx'
import { ThreadScreen } from './inbox/thread-screen.jsx'
import { GuestStatsScreen } from './notes/guest-stats-screen.jsx'
import { LinerNotesScreen } from './notes/liner-notes-screen.jsx'
import { NeverCuedScreen } from './notes/never-cued-screen.jsx'
import { PrinterScreen } from './printer/printer-screen.jsx'
import { PrintQrScreen } from './qr/print-qr-screen.jsx'
import { QrCodeScreen } from './qr/qr-code-screen.jsx'
import { ScheduleScreen } from './schedule/schedule-screen.jsx'
import { AddToSetScreen } from './sets/add-to-set-screen.jsx'
import { SetScreen } from './sets/set-screen.jsx'
import { SetsScreen } from './sets/sets-screen.jsx'
import { AccentColorScreen } from './settings/accent-color-screen.jsx'
import { DeleteAccountScreen } from './settings/delete-account-screen.jsx'
import { PlanScreen } from './settings/plan-screen.jsx'
import { SettingsScreen } from './settings/settings-screen.jsx'
import { StaffScreen } from './settings/staff-screen.jsx'
import { TipLinkScreen } from './settings/tip-link-screen.jsx'
import { ShelfPhotoScreen } from './shelf/shelf-photo-screen.jsx'
import { NightScreen } from './tonight/night-screen.jsx'
import { NightsScreen } from './tonight/nights-screen.jsx'
import { ShareCardScreen } from './tonight/share-card-screen.jsx'
import { TonightScreen } from './tonight/tonight-screen.jsx'

const MEMBER_ROUTES = [
  { path: PATHS.qrCode, Component: QrCodeScreen },
  { path: PATHS.inbox, Component: InboxScreen },
  { path: PATHS.thread, Component: ThreadScreen },
  { path: PATHS.tonight, Component: TonightScreen },
  { path: PATHS.night, Component: NightScreen },
  { path: PATHS.shareCard, Component: ShareCardScreen },
  { path: PATHS.settings, Component: SettingsScreen },
  { path: PATHS.printQr, Component: PrintQrScreen },
  { path: PATHS.deleteAccount, Component: DeleteAccountScreen }
]

const OWNER_ROUTES = [
  { path: PATHS.crate, Component: CrateScreen },
  { path: PATHS.filteredRecords, Component: FilteredRecordsScreen },
  { path: PATHS.record, Component: RecordScreen },
  { path: PATHS.editRecord, Component: EditRecordScreen },
  { path: PATHS.editTracks, Component: EditTracksScreen },
  { path: PATHS.matchRecord, Component: MatchRecordScreen },
  { path: PATHS.pendingEdits, Component: PendingEditsScreen },
  { path: PATHS.sets, Component: SetsScreen },
  { path: PATHS.set, Component: SetScreen },
  { path: PATHS.addToSet, Component: AddToSetScreen },
  { path: PATHS.typeIn, Component: TypeInScreen },
  { path: PATHS.catalogSearch, Component: CatalogSearchScreen },
  { path: PATHS.barcode, Component: BarcodeScreen },
  { path: PATHS.shelfPhoto, Component: ShelfPhotoScreen },
  { path: PATHS.csvImport, Component: CsvImportScreen },
  { path: PATHS.playlistImport, Component: PlaylistImportScreen },
  { path: PATHS.imports, Component: ImportsScreen },
  { path: PATHS.import, Component: ImportScreen },
  { path: PATHS.nights, Component: NightsScreen },
  { path: PATHS.linerNotes, Component: LinerNotesScreen },
  { path: PATHS.guestStats, Component: GuestStatsScreen },
  { path: PATHS.neverCued, Component: NeverCuedScreen },
  { path: PATHS.schedule, Component: ScheduleScreen },
  { path: PATHS.accentColor, Component: AccentColorScreen },
  { path: PATHS.tipLink, Component: TipLinkScreen },
  { path: PATHS.plan, Component: PlanScreen },
  { path: PATHS.staff, Component: StaffScreen },
  { path: PATHS.printer, Component: PrinterScreen }
]

/** With two panes the Cue is always in the first, so its tab shows the most useful other screen in the second. */
export function getScreenRoutes ({ isOwner, hasTwoPanes }) {
  const SecondPaneScreen = isOwner ? CrateScreen : TonightScreen
  const cueRoute = { path: PATHS.cue, Component: hasTwoPanes ? SecondPaneScreen : CueScreen }
  return [cueRoute, ...MEMBER_ROUTES, ...(isOwner ? OWNER_ROUTES : [])]
}
