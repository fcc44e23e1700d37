import { useState } from 'react';
import { provisionalMark } from '@/constants/answers';
import { PROVISIONAL_CHOICE, SETTINGS } from '@/constants/settings';
import { useDataSet, useReference, useSetting } from '@/hooks/useSettings';
import { findSet } from '@/src/domain/dataPackage';
import type { Edition } from '@/src/domain/dataSet';
import { ConfirmSheet } from '@/src/ui/ConfirmSheet';
import { SettingField } from './SettingField';

/** Selecting an authority with provisional figures requires a confirmation. */
export function AuthorityField() {
  const reference = useReference();
  const { derivedFrom } = useDataSet().edition;
  const { value: currentId, setValue: setAuthorityId } = useSetting('authorityId');
  const [pendingEdition, setPendingEdition] = useState<Edition | null>(null);

  function selectAuthority(authorityId: string) {
    if (authorityId === currentId) return;
    const edition = findSet(reference, authorityId)?.edition;
    if (edition?.derivedFrom) setPendingEdition(edition);
    else setAuthorityId(authorityId);
  }

  return (
    <>
      <SettingField
        settingKey="authorityId"
        label={SETTINGS.authority}
        options={reference.sets.map(({ edition }) => ({
          value: edition.authorityId,
          label: edition.name,
        }))}
        hint={derivedFrom ? provisionalMark(derivedFrom) : undefined}
        onChange={selectAuthority}
      />
      {pendingEdition && (
        <ConfirmSheet
          title={PROVISIONAL_CHOICE.title(pendingEdition)}
          body={PROVISIONAL_CHOICE.body(pendingEdition)}
          confirmLabel={PROVISIONAL_CHOICE.confirm}
          onConfirm={() => setAuthorityId(pendingEdition.authorityId)}
          onClose={() => setPendingEdition(null)}
        />
      )}
    </>
  );
}
