import { describeApp } from '@fole/app/app.config.js';

export default () => describeApp('../app');
