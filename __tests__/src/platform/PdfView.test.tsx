import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { getLocalPdfUri } from '@/src/platform/pdf/localPdfFile';
import { PdfView } from '@/src/platform/pdf/PdfView';
import type { PdfViewHandle } from '@/src/state/services';
import { bundledPackage } from '../../support/bundledData';

jest.mock('react-native-pdf', () => 'NativePdf');

const CONTENT = '%PDF-content';
const INFO = {
  ...bundledPackage.documents[0]!,
  file: 'us-manual-new.pdf',
  byteLength: CONTENT.length,
};

const getDocumentsDirectory = () => new Directory(Paths.document, 'documents');
const getNativePdf = () => screen.UNSAFE_getByType('NativePdf' as never);

function mockBundledAsset(content: string) {
  const file = new File(Paths.cache, 'asset.pdf');
  file.create({ overwrite: true });
  file.write(content);
  const downloadAsync = jest.fn(async () => ({ localUri: file.uri }));
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync } as never);
  return downloadAsync;
}

beforeEach(() => {
  if (getDocumentsDirectory().exists) getDocumentsDirectory().delete();
});

describe('getLocalPdfUri', () => {
  test('copies the asset once', async () => {
    const downloadAsync = mockBundledAsset(CONTENT);
    await getLocalPdfUri(1, INFO);
    await getLocalPdfUri(1, INFO);
    expect(downloadAsync).toHaveBeenCalledTimes(1);
  });

  test('replaces a truncated copy', async () => {
    mockBundledAsset(CONTENT);
    new File(await getLocalPdfUri(1, INFO)).write('%PDF');
    expect(await new File(await getLocalPdfUri(1, INFO)).text()).toBe(CONTENT);
  });

  test('deletes the copy from another data version', async () => {
    mockBundledAsset(CONTENT);
    await getLocalPdfUri(1, { ...INFO, file: 'us-manual-old.pdf' });
    await getLocalPdfUri(1, INFO);
    expect(
      getDocumentsDirectory()
        .list()
        .map(({ name }) => name),
    ).toEqual(['us-manual-new.pdf']);
  });

  test('rejects a truncated asset', async () => {
    mockBundledAsset('%PDF');
    await expect(getLocalPdfUri(1, INFO)).rejects.toThrow('has 4 bytes, expected 12');
  });

  test('rejects a file that is not bundled', async () => {
    await expect(getLocalPdfUri(undefined, INFO)).rejects.toThrow('is not bundled');
  });
});

describe('PdfView', () => {
  async function renderView(content = CONTENT) {
    mockBundledAsset(content);
    const ref = createRef<PdfViewHandle>();
    const onFailure = jest.fn();
    render(
      <PdfView
        ref={ref}
        asset={1}
        info={INFO}
        firstPage={21}
        highlight={null}
        onPageChange={jest.fn()}
        onFailure={onFailure}
      />,
    );
    await act(async () => undefined);
    return { ref, onFailure };
  }

  test('passes the first page as a prop', async () => {
    await renderView();
    expect(getNativePdf().props.page).toBe(21);
  });

  test('does not feed a scrolled page back into the page prop', async () => {
    await renderView();
    fireEvent(getNativePdf(), 'pageChanged', 22);
    expect(getNativePdf().props.page).toBe(21);
  });

  test('stays on the current page after a resize', async () => {
    await renderView();
    fireEvent(getNativePdf(), 'pageChanged', 22);
    fireEvent(screen.root, 'layout');
    expect(getNativePdf().props.page).toBe(22);
  });

  test('zooms on the current page', async () => {
    const { ref } = await renderView();
    fireEvent(getNativePdf(), 'pageChanged', 22);
    act(() => ref.current?.zoomBy(2));
    expect(getNativePdf().props).toMatchObject({ page: 22, scale: 2 });
  });

  test('reports an empty file as a failure', async () => {
    const { onFailure } = await renderView('');
    expect(onFailure).toHaveBeenCalled();
  });
});
