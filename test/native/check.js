import './android.check.js';
import './ios.check.js';
import './settings.check.js';
import './libraries.check.js';
import './bundle.check.js';
