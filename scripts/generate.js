// For a build service, which installs the packages itself.
import { generateSources, main } from './lib.js';

main(generateSources);
