import type { ImportPlan } from '@/domain/import/plan/importPlan';
import {
  commitImport,
  type CommitRequest,
  type ImportResult,
} from '@/services/importCommit.service';
import {
  pickSpreadsheet,
  previewImport,
  type ImportRequest,
  type PickedSpreadsheet,
} from '@/services/importPreview.service';

import { api, RECORD_TAGS } from './api';
import type { AppThunk } from './createAppStore';

// These are thunks because an endpoint would keep up to 200,000 rows in the store and freeze each.

export function chooseSpreadsheet(): AppThunk<Promise<PickedSpreadsheet | null>> {
  return (_dispatch, _getState, context) => pickSpreadsheet(context);
}

export function loadImportPlan(request: ImportRequest): AppThunk<Promise<ImportPlan>> {
  return (_dispatch, _getState, context) => previewImport(context, request);
}

export function runImport(request: CommitRequest): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, context) => {
    const result = await commitImport(context, request);
    dispatch(api.util.invalidateTags([...RECORD_TAGS, 'Entitlement']));
    return result;
  };
}
