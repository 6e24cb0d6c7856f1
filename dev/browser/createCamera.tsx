import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { toImageUri } from '@/domain/labImport/pageImage';
import type { Camera, ViewfinderProps } from '@/platform/camera';

import { FakeCamera } from '../fakes/FakeCamera';
import { SAMPLE_LAB_REPORT } from '../labImport/sampleExtraction';
import { drawPageImage } from './drawPageImage';

const COLUMN_OFFSETS = [60, 420, 540, 660, 810];

function drawSampleReport() {
  return drawPageImage({ width: 1_050, height: 1_400 }, (canvas) => {
    const { labName, collectionDate, collectionTime, results } = SAMPLE_LAB_REPORT;
    function drawRow(cells: string[], top: number, font: string) {
      canvas.font = `${font} sans-serif`;
      cells.forEach((cell, index) => canvas.fillText(cell, COLUMN_OFFSETS[index] ?? 0, top));
    }
    canvas.fillStyle = '#222';
    drawRow([labName], 100, 'bold 46px');
    drawRow([`Collected ${collectionDate} ${collectionTime}`], 155, '28px');
    drawRow(['Test', 'Result', 'Flag', 'Units', 'Interval'], 250, 'bold 28px');
    canvas.fillRect(60, 268, 930, 2);
    results.forEach((row, index) => drawRow(Object.values(row), 320 + index * 56, '28px'));
  });
}

function SampleViewfinder({ onReady }: ViewfinderProps) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    void drawSampleReport().then(toImageUri).then(setUri).then(onReady);
  }, [onReady]);
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

/** A camera that is always pointed at the sample lab report. */
export function createCamera(): Camera {
  return Object.assign(new FakeCamera(), {
    Viewfinder: SampleViewfinder,
    takePhoto: drawSampleReport,
  });
}
