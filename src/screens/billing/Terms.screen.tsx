import { LegalPage } from './components/LegalPage';

const SECTIONS = {
  'Not medical advice': [
    'Vialnote records what you enter. It is not a medical device and gives no advice, diagnosis, treatment or dosing instructions. Lab flags only compare a result with the range on your own report. Ask a clinician before you start, stop or change a treatment, and call emergency services in an emergency.',
    'A phone can delay or drop a reminder, so do not rely on Vialnote alone for a dose that must not be missed.',
  ],
  'Using the app': [
    'You may use Vialnote for your personal records if you are an adult. Your data is yours. We keep no copy and cannot recover it, so take backups.',
  ],
  'Free and Pro': [
    'The free plan covers one active compound with daily or weekly schedules, reminders, logging, biometrics, history, import, export and backup. Pro adds more compounds, the other schedule types, inventory, labs, the advisor and sync.',
  ],
  'Payment and renewal': [
    'Pro is sold through the App Store or Google Play at the price shown before you buy. A subscription renews automatically unless you cancel it in the store at least 24 hours before the period ends. A free trial becomes a paid subscription in the same way. Deleting the app does not cancel it.',
    'Lifetime is a single payment and does not cancel an existing subscription. A purchase belongs to your store account and does not carry over between iPhone and Android. The store handles refunds, and its terms also apply.',
  ],
  'If Pro ends': [
    'Nothing is deleted, and everything stays readable and can be exported. One compound stays active: the one you dosed last, until you choose another. The others are locked and their reminders stop. Stock notifications and sync stop too. Paying again brings it all back.',
  ],
  'AI providers': [
    'The advisor and reading labs from a photo or PDF need an account with an AI provider, or a server of your own. Its terms and charges are between you and that provider. AI can be wrong, so check each reply, suggested change and lab value before you rely on it.',
  ],
  Liability: [
    'Vialnote is provided as it is. As far as the law allows, we give no warranty and are not liable for losses from missed reminders, lost data or decisions based on the app. Your rights as a consumer are not affected.',
  ],
  'Changes and questions': [
    'If these terms change, the new ones come with an app update. For questions, use the support contact on Vialnote’s store page.',
  ],
};

export function TermsScreen() {
  return (
    <LegalPage
      title="Terms of use"
      effectiveDate="10 January 2027"
      summary="Vialnote is a logging tool, not medical advice. By using it you accept these terms."
      sections={SECTIONS}
    />
  );
}
