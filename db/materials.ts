import { desc, eq } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { materials, type Material } from './schema';

/** Returns every material, newest first. */
export function listMaterials(database: AppDatabase): Promise<Material[]> {
  return database.runTransaction((transaction) =>
    transaction.select().from(materials).orderBy(desc(materials.createdAt)),
  );
}

export async function insertMaterial(database: AppDatabase, material: Material): Promise<void> {
  await database.runTransaction((transaction) => transaction.insert(materials).values(material));
}

export async function deleteMaterial(database: AppDatabase, id: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.delete(materials).where(eq(materials.id, id)),
  );
}
