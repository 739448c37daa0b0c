import { chooseFirstDetails, cropToTop, getMatches } from '../support/capture';
import { test } from '../support/fixtures';
import { completeSignIn } from '../support/signIn';
import { createWorksheetPhoto, listStarterStems } from '../support/worksheetPhoto';
import { saveScreenshot } from './saveScreenshot';

const FORMULA_QUESTION_HTML =
  '关于 <i>x</i> 的方程 <math><mfrac><mrow><mn>3</mn><mi>x</mi><mo>−</mo><mi>m</mi></mrow><mrow><mi>x</mi><mo>−</mo><mn>2</mn></mrow></mfrac><mo>=</mo><mn>2</mn></math> 的解是正数，则 <i>m</i> 的取值范围是____。';

test('capture from a photo', async ({ app }) => {
  const { t } = app;
  await app.openRoute('/capture');
  await app.getText(t('photo.access.denied.title')).waitFor();
  await saveScreenshot(app, 'capture-permission-denied');

  await app.pickFiles(
    t('photo.choosePhoto'),
    await createWorksheetPhoto(app, [FORMULA_QUESTION_HTML, ...listStarterStems(4).slice(0, 3)]),
  );
  await cropToTop(app, 0.25);
  await saveScreenshot(app, 'capture-crop');

  await app.tapControl(t('capture.next'));
  await saveScreenshot(app, 'capture-first-details');
  await chooseFirstDetails(app, 8);
  await app.getControl(t('common.signIn')).waitFor({ timeout: 120_000 });
  await saveScreenshot(app, 'capture-signed-out');

  await app.tapControl(t('common.signIn'));
  await completeSignIn(app);
  await getMatches(app).first().click();
  await saveScreenshot(app, 'capture-different-numbers');
  await app.tapControl(t('match.confirm.action'));
  await saveScreenshot(app, 'capture-matches');

  await app.tapControl(t('common.save'));
  await app.getControl(t('capture.printThese')).waitFor();
  await saveScreenshot(app, 'capture-saved');

  await app.setOffline(true);
  await app.tapControl(t('capture.next'));
  await app.getText(t('errors.offline')).waitFor();
  await saveScreenshot(app, 'capture-offline');

  await app.tapControl(t('capture.adjust'));
  await saveScreenshot(app, 'capture-adjust');
});

test('capture by camera or keyboard', async ({ app, context }) => {
  await context.grantPermissions(['camera']);
  await app.openRoute('/capture');
  await app.getControl(app.t('photo.takePhoto')).click({ trial: true });
  await saveScreenshot(app, 'capture-camera');

  await app.tapControl(app.t('capture.typeInstead'));
  await app.fillField(app.t('capture.text'), listStarterStems(3)[0]);
  await chooseFirstDetails(app, 3);
  await saveScreenshot(app, 'capture-typed');
});
