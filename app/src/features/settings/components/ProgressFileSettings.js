import { MAX_PROGRESS_FILE_SIZE, PROGRESS_FILE_TOO_LARGE } from '@fole/core';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Stack } from '../../../shared/components/Stack';
import { useToast } from '../../../shared/components/Toast';
import { exportProgress, importProgress, useToday } from '../../../shared/store';
import { readPickedFile, saveFile } from '../services/files';

/** Carries progress to another device without an account. */
export function ProgressFileSettings() {
  const dispatch = useDispatch();
  const today = useToday();
  const toast = useToast();
  const [failure, setFailure] = useState(null);
  const refuse = (message) => setFailure({ title: 'Nothing was changed', message });

  async function save() {
    setFailure(null);
    try {
      await saveFile(`fole-progress-${today}.json`, dispatch(exportProgress()));
    } catch {
      setFailure({ title: 'The file was not saved', message: 'Free some space, then try again.' });
    }
  }

  async function merge(picked) {
    if (picked.size > MAX_PROGRESS_FILE_SIZE) return refuse(PROGRESS_FILE_TOO_LARGE);
    const { ok, message } = dispatch(importProgress(await readPickedFile(picked)));
    return ok ? toast('Progress loaded') : refuse(message);
  }

  async function load() {
    setFailure(null);
    try {
      // Any type may be picked, since messaging apps often drop a file's type.
      const { canceled, assets } = await getDocumentAsync();
      if (!canceled) await merge(assets[0]);
    } catch {
      refuse('This file could not be read as text. Choose a Fole progress file.');
    }
  }

  return (
    <Stack>
      <ListGroup title="Your progress">
        <ListRow
          icon="download"
          title="Save progress to a file"
          subtitle="To keep, or for another device"
          onPress={save}
        />
        <ListRow
          icon="folder-open"
          title="Load progress from a file"
          subtitle="Adds to what is here"
          onPress={load}
        />
      </ListGroup>
      {failure && (
        <Notice tone="danger" title={failure.title}>
          {failure.message}
        </Notice>
      )}
    </Stack>
  );
}
