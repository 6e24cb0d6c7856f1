import { LegalPage } from './components/LegalPage';

const SECTIONS = {
  'What stays on your phone': [
    'Your compounds, schedules, doses, vials, biometrics, lab reports and their originals, conversations, saved memory and settings are stored in the app’s private storage. API keys are kept in the phone’s secure keychain.',
    'Reminders are scheduled by the phone itself, with no push service. They show a compound’s name and amount only if you turn that on in Settings.',
  ],
  'AI providers': [
    'The advisor is off until you choose a provider. Before anything is sent, Vialnote shows the provider, its hostname and the kinds of data, and asks you. Only what you tick is sent, straight from your phone, together with your key, today’s date and your time zone. A different provider or hostname needs your permission again.',
    'To read a lab report, Vialnote sends pictures of the pages you select and asks you each time. Location and other photo details are removed, but anything printed on a page, such as your name, is part of the picture. A saved report keeps its photos, or its whole PDF, including pages you did not send.',
    'The provider sees your IP address and handles what it receives under its own privacy policy. A server on your own network may use an unencrypted connection. You can withdraw permission in Settings, under AI data sharing. That stops further sharing, but cannot recall what was already sent.',
  ],
  'Sync, backups and exports': [
    'If you turn on sync, your records, lab originals, conversations and phone’s name are written to a folder you choose, and your cloud service copies them under its own terms. Backups, spreadsheets and reports go only where you share them. Vialnote does not encrypt these files, and they never contain your API keys.',
    'Your phone’s own backup to iCloud or Google can include Vialnote’s data, if you have that turned on.',
  ],
  Purchases: [
    'Apple or Google handles payment. Vialnote asks the store for prices and for the plan you own, and remembers the answer on your phone. It never sees your payment details and sends the store no health data. The store gives us its usual sales reports.',
  ],
  Permissions: [
    'Notifications and alarms are used for reminders, the camera and the photos you pick for lab reports, the local network for an AI server of your own, and your face, fingerprint or passcode for the app lock, which the phone checks itself. Each is optional.',
  ],
  'Deleting your data': [
    'Erase all data, in Settings under Data, removes your records and keys from this phone and asks about the synced copy. Files you have exported, your phone’s own backups and the data on your other devices stay. We hold no copy, so there is nothing to ask us to show or delete.',
  ],
  'Changes and questions': [
    'Vialnote is meant for adults. If this policy changes, the new one comes with an app update. For questions, use the support contact on Vialnote’s store page.',
  ],
};

export function PrivacyPolicyScreen() {
  return (
    <LegalPage
      title="Privacy policy"
      effectiveDate="10 January 2027"
      summary="Vialnote has no server, account, ads or tracking. We never receive your health data. It leaves your phone only for places you choose."
      sections={SECTIONS}
    />
  );
}
