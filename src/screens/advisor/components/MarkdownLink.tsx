import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useDialogs } from '@/components/overlays/DialogProvider';
import { useToasts } from '@/components/overlays/ToastProvider';
import { useAdapters } from '@/store/hooks';

/** Shows the whole address first: a model can put the user's data in it. Opens only `https:`. */
export function MarkdownLink({ url, children }: { url: string; children: ReactNode }) {
  const { links } = useAdapters();
  const { choose, confirm } = useDialogs();
  const { showError } = useToasts();

  async function openLink() {
    if (!/^https:\/\//i.test(url)) {
      const title = 'Only secure web links can be opened';
      await choose({ title, message: url, options: [], cancelLabel: 'Close' });
    } else if (await confirm({ title: 'Open this link?', message: url, confirmLabel: 'Open' })) {
      await links.openUrl(url).catch(showError);
    }
  }

  return (
    <Text role="link" className="text-accent underline" onPress={openLink}>
      {children}
    </Text>
  );
}
