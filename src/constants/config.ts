// The build's settings. The owner fills them in app.json; docs/ios.md describes each.
import app from '../../app.json';

export const buildConfig: Readonly<typeof app> = app;
