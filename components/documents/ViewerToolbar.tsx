import { useState } from 'react';
import { VIEWER } from '@/constants/documents';
import { FieldError } from '@/src/ui/FieldError';
import { IconButton } from '@/src/ui/IconButton';
import { Row } from '@/src/ui/layout';
import { TextField } from '@/src/ui/TextField';

interface ViewerToolbarProps {
  page: number;
  pageCount: number;
  onGoToPage: (page: number) => void;
  onZoomIn: () => void;
  onZoomOut: () => void;
}

export function ViewerToolbar({
  page,
  pageCount,
  onGoToPage,
  onZoomIn,
  onZoomOut,
}: ViewerToolbarProps) {
  // A draft applies only to the page on which it was typed, so scrolling discards it.
  const [draft, setDraft] = useState<{ page: number; text: string; error?: string } | null>(null);
  const activeDraft = draft?.page === page ? draft : null;

  function submitDraft() {
    if (!activeDraft) return;
    const typedPage = /^\s*\d+\s*$/.test(activeDraft.text) ? Number(activeDraft.text) : 0;
    if (typedPage < 1 || typedPage > pageCount) {
      setDraft({ ...activeDraft, error: VIEWER.noSuchPage(pageCount) });
      return;
    }
    setDraft(null);
    onGoToPage(typedPage);
  }

  return (
    <>
      <FieldError message={activeDraft?.error} />
      <Row gap="none">
        <IconButton
          accessibilityLabel={VIEWER.previous}
          icon="chevronLeft"
          disabled={page <= 1}
          onPress={() => onGoToPage(page - 1)}
        />
        <TextField
          fill
          selectTextOnFocus
          label={VIEWER.pageField}
          suffix={VIEWER.pageCount(pageCount)}
          variant="subheading"
          textAlign="center"
          inputMode="numeric"
          enterKeyHint="go"
          minCharacters={2}
          maxLength={5}
          value={activeDraft?.text ?? String(page)}
          invalid={activeDraft?.error !== undefined}
          onChangeText={(text) => setDraft({ page, text })}
          onSubmitEditing={submitDraft}
          onBlur={submitDraft}
        />
        <IconButton
          accessibilityLabel={VIEWER.next}
          icon="chevronRight"
          disabled={page >= pageCount}
          onPress={() => onGoToPage(page + 1)}
        />
        <IconButton accessibilityLabel={VIEWER.zoomOut} icon="zoomOut" onPress={onZoomOut} />
        <IconButton accessibilityLabel={VIEWER.zoomIn} icon="zoomIn" onPress={onZoomIn} />
      </Row>
    </>
  );
}
