import { convertPhotos } from '@/platform/phone/convertPhotos';

const mockFiles = new Map<string, { width: number; height: number } | 'corrupt'>();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    exists: mockFiles.has(uri),
    base64: async () => btoa(uri),
    delete: () => mockFiles.delete(uri),
  })),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      const source = mockFiles.get(uri);
      if (!source || source === 'corrupt') throw new Error(`cannot decode ${uri}`);
      let size = source;
      return {
        release() {},
        resize({ width, height = 0 }: { width?: number; height?: number }) {
          const scale = width ? width / size.width : height / size.height;
          size = { width: size.width * scale, height: size.height * scale };
        },
        renderAsync: async () => ({
          ...size,
          release() {},
          async saveAsync({ format }: { format: string }) {
            mockFiles.set(`encoded.${format}`, size);
            return { ...size, uri: `encoded.${format}` };
          },
        }),
      };
    },
  },
}));

beforeEach(() => mockFiles.clear());

it.each([
  [3_000, 4_000, 1_500, 2_000],
  [4_000, 3_000, 2_000, 1_500],
  [800, 600, 800, 600],
])('re-encodes %d x %d as a JPEG of %d x %d', async (sourceWidth, sourceHeight, width, height) => {
  mockFiles.set('photo.heic', { width: sourceWidth, height: sourceHeight });
  expect(await convertPhotos(['photo.heic'])).toEqual([
    { base64: btoa('encoded.jpeg'), width, height },
  ]);
});

it('leaves no cache file, even when a photo cannot be decoded', async () => {
  mockFiles.set('first.jpg', { width: 800, height: 600 }).set('second.jpg', 'corrupt');
  await expect(convertPhotos(['first.jpg', 'second.jpg'])).rejects.toThrow('cannot decode');
  expect([...mockFiles.keys()]).toEqual([]);
});
