import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { Page } from '@/layouts/Page.layout';

import type { ImportSession } from '../hooks/useImportSession';

interface ImportPageProps {
  session: ImportSession;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of every step: the file's name in the header, and any error above the buttons. */
export function ImportPage({ session, footer, children }: ImportPageProps) {
  const { step, isBusy, errorMessage, chooseFile } = session;
  const canChangeFile = (step.name === 'columns' || step.name === 'review') && !isBusy;
  return (
    <Page
      title="Import"
      subtitle={step.name === 'start' ? undefined : step.file.fileName}
      action={
        canChangeFile
          ? { icon: FolderOpen, label: 'Choose another file', onPress: chooseFile }
          : undefined
      }
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          {footer}
        </>
      }
    >
      {children}
    </Page>
  );
}
