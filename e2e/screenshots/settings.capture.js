import { captureAtEverySize } from '../support/capture';

const scrollTo = (locator) => locator.evaluate((node) => node.scrollIntoView({ block: 'start' }));

captureAtEverySize('settings', async ({ app, page, saveScreenshot }) => {
  await app.launch();
  await app.navigateTo('Settings');
  await saveScreenshot('settings');

  await app.tapControl('E flat', 'radio');
  await app.tapControl('Minor', 'radio');
  await app.tapControl('Pentatonic', 'radio');
  await scrollTo(page.getByText('minor', { exact: true }));
  await saveScreenshot('settings-pentatonic');

  await scrollTo(page.getByText('Every jam'));
  await saveScreenshot('settings-preferences');
  await scrollTo(page.getByText('Wireless delay'));
  await saveScreenshot('settings-delay');

  await app.tapControl('Gesture guide');
  await saveScreenshot('gesture-guide');
  for (const [heading, name] of [
    ['Getting around', 'view'],
    ['Lanes and effects', 'lanes'],
    ['Songs', 'songs'],
  ]) {
    await scrollTo(page.getByText(heading, { exact: true }));
    await saveScreenshot(`gesture-guide-${name}`);
  }

  await app.tapControl('Back');
  await app.tapControl('About Tonetile');
  await saveScreenshot('about');
  await scrollTo(page.getByText('Licences', { exact: true }));
  await saveScreenshot('about-licences');
  await app.tapControl('Montserrat licence');
  await saveScreenshot('about-licence-text');
});
