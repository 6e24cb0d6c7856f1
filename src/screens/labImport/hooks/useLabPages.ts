import { useEffect, useState } from 'react';

import { listPdfPages, type LabPage } from '@/domain/labImport/labPage';
import type { PageImage } from '@/domain/labImport/pageImage';
import { MAX_PDF_PAGES } from '@/domain/limits';
import type { PickedDocument } from '@/platform/documentPicker';
import {
  usePickPdfMutation,
  usePickPhotosMutation,
  useRequestCameraAccessMutation,
} from '@/store/labImport.api';

export type PageSource = 'camera' | 'library' | 'pdf';

export type LabPages = ReturnType<typeof useLabPages>;

/** Holds the photos, or the one PDF, of the report that is being imported. */
export function useLabPages() {
  const [pickPdf] = usePickPdfMutation();
  const [pickPhotos] = usePickPhotosMutation();
  const [requestCameraAccess] = useRequestCameraAccessMutation();
  const [pages, setPages] = useState<LabPage[]>([]);
  const [droppedPages, setDroppedPages] = useState<LabPage[]>([]);
  const [document, setDocument] = useState<PickedDocument | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => () => document?.discard(), [document]);

  const selectedPages = pages.filter((page) => !droppedPages.includes(page));
  const remainingCount = MAX_PDF_PAGES - selectedPages.length;

  function addPhotos(images: PageImage[]) {
    const photoPages = images.map((image): LabPage => ({ type: 'photo', image }));
    setPages((previousPages) => [...previousPages, ...photoPages]);
  }

  const sourceHandlers: Record<PageSource, () => Promise<void>> = {
    async camera() {
      await requestCameraAccess().unwrap();
      setIsCameraOpen(true);
    },
    async library() {
      addPhotos(await pickPhotos(remainingCount).unwrap());
    },
    async pdf() {
      const pdf = await pickPdf().unwrap();
      if (!pdf) return;
      const pdfPages = listPdfPages(pdf.document.uri, pdf.pageCount);
      setDocument(pdf.document);
      setPages(pdfPages);
      setDroppedPages(pdfPages.slice(MAX_PDF_PAGES));
    },
  };

  return {
    pages,
    selectedPages,
    remainingCount,
    /** Null while the pages are photos. */
    document,
    isCameraOpen,
    isPicking,
    error,
    addPhotos,
    closeCamera: () => setIsCameraOpen(false),

    async addFrom(source: PageSource) {
      setError(null);
      setIsPicking(true);
      await sourceHandlers[source]().catch(setError);
      setIsPicking(false);
    },

    togglePage(page: LabPage) {
      if (!droppedPages.includes(page)) setDroppedPages([...droppedPages, page]);
      else if (remainingCount > 0) setDroppedPages(droppedPages.filter((other) => other !== page));
    },
  };
}
