import { createSlice, nanoid } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { deleteMaterial, insertMaterial, listMaterials } from '@/db/materials';
import type { Material } from '@/db/schema';
import { deleteFiles } from '@/services/deleteFiles';
import { storeFile } from '@/services/storeFile';
import type { MaterialContent } from '@/types/material';
import type { Photo } from '@/types/photo';

import { createAppThunk } from './createAppThunk';

interface MaterialsState {
  /** Newest first. */
  items: Material[];
}

export function findMaterial(
  materials: Material[],
  content: MaterialContent,
): Material | undefined {
  return materials.find((material) => shallowEqual(material.content, content));
}

export const loadMaterials = createAppThunk('materials/load', (_, { extra }) =>
  listMaterials(extra.database),
);

export const addMaterial = createAppThunk<Material, MaterialContent>(
  'materials/add',
  async (content, { extra }) => {
    const material = { id: nanoid(), content, createdAt: Date.now() };
    await insertMaterial(extra.database, material);
    return material;
  },
);

/** Copies the image at `uri` into the library. */
export const saveImageMaterial = createAppThunk<Material, Photo & { extension: 'jpg' | 'png' }>(
  'materials/saveImage',
  async ({ uri, width, height, extension }, { dispatch, extra: { fileStore } }) => {
    const path = await storeFile(fileStore, uri, 'materials', extension);
    try {
      return await dispatch(
        addMaterial({ kind: 'image', path, aspectRatio: width / height }),
      ).unwrap();
    } catch (error) {
      await deleteFiles(fileStore, [path]);
      throw error;
    }
  },
);

export const removeMaterial = createAppThunk(
  'materials/remove',
  async ({ id, content }: Material, { extra }) => {
    await deleteMaterial(extra.database, id);
    if (content.kind === 'image') await deleteFiles(extra.fileStore, [content.path]);
  },
);

const initialState: MaterialsState = { items: [] };

const materialsSlice = createSlice({
  name: 'materials',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(loadMaterials.fulfilled, (state, action) => {
        state.items = action.payload;
      })
      .addCase(addMaterial.fulfilled, (state, action) => {
        state.items.unshift(action.payload);
      })
      .addCase(removeMaterial.fulfilled, (state, action) => {
        state.items = state.items.filter((material) => material.id !== action.meta.arg.id);
      });
  },
});

export default materialsSlice.reducer;
