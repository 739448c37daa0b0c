import { TOOL_GROUPS, TOOLS, type ToolId } from '@/components/ToolsScreen/toolCatalog';
import { listDesigns } from '@/templates/definitions';
import type { GalleryKind, TemplateKind } from '@/types/template';

import type { AppDriver } from './support/AppDriver';
import { previewDocument } from './support/documents';
import { connectFakePrinter } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import {
  openPreview,
  previewCollage,
  previewImage,
  previewText,
} from './support/imageAndTextTools';
import { previewNote, previewPoem, previewSticker } from './support/journal';
import { printFromPreview } from './support/preview';
import { previewScan, previewWebPage } from './support/scannerAndWebPage';
import { fillTemplate, saveAsTemplate } from './support/templates';

async function previewTemplate(app: AppDriver, kind: TemplateKind): Promise<void> {
  await fillTemplate(app, kind);
  await openPreview(app);
}

async function previewGalleryTemplate(app: AppDriver, kind: GalleryKind): Promise<void> {
  await app.tapControl(app.t(`templates.options.${listDesigns(kind)[0]}`));
  await previewTemplate(app, kind);
}

async function previewSavedTemplate(app: AppDriver): Promise<void> {
  await app.tapControl('Browse designs');
  await app.tapControl('Ribbon');
  await fillTemplate(app, 'label');
  await saveAsTemplate(app, 'Jars');
  await app.tapControl('Back');
  await app.tapControl('Mine', 'radio');
  await app.tapControl('Jars');
  await openPreview(app);
}

/** Fills the open tool and ends on Print Preview. A tool without a case here is a type error. */
function previewTool(app: AppDriver, id: ToolId): Promise<void> {
  switch (id) {
    case 'text':
    case 'banner':
    case 'smallText':
    case 'fixedLength':
    case 'verticalText':
      return previewText(app);
    case 'image':
    case 'split':
      return previewImage(app);
    case 'collage':
      return previewCollage(app);
    case 'note':
      return previewNote(app);
    case 'stickers':
      return previewSticker(app);
    case 'poems':
      return previewPoem(app);
    case 'scanner':
      return previewScan(app);
    case 'documents':
      return previewDocument(app);
    case 'web':
      return previewWebPage(app);
    case 'myTemplates':
      return previewSavedTemplate(app);
    case 'label':
    case 'sticky':
    case 'todo':
    case 'card':
      return previewGalleryTemplate(app, id);
    default:
      return previewTemplate(app, id);
  }
}

async function returnToTools(app: AppDriver): Promise<void> {
  const backButton = app.getControl('Back');
  while (await backButton.isVisible()) {
    const previousUrl = app.page.url();
    await backButton.click();
    await expect(app.page).not.toHaveURL(previousUrl);
  }
}

test('the catalogue has at least 36 tools with routes of their own', () => {
  expect(new Set(TOOLS.map(({ href }) => href)).size).toBeGreaterThanOrEqual(36);
});

for (const group of TOOL_GROUPS) {
  test(`every tool of the ${group.id} group prints its preview`, async ({ app }) => {
    test.slow();
    await app.openRoute('/tools');
    await connectFakePrinter(app);

    for (const { id } of group.tools) {
      await test.step(id, async () => {
        await app.tapControl(app.t(`tools.names.${id}`));
        await previewTool(app, id);
        expect(await printFromPreview(app)).not.toHaveLength(0);
        await returnToTools(app);
      });
    }
  });
}

test('a tool found by its Chinese name is then listed as recently used', async ({ app }) => {
  await app.openRoute('/tools');
  await app.fillField('Search tools', '五线谱');
  await app.tapControl('Staff paper');
  await app.tapControl('Back');

  await app.tapControl('Clear');

  await expect(app.getControl('Recently used', 'group').getByRole('button')).toHaveAccessibleName(
    'Staff paper',
  );
});
