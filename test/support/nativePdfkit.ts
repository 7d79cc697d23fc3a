import {requireNatively} from './requireNatively';

// pdfkit requires ES modules, so jest.config.js has Node load it through this file.
export default requireNatively('pdfkit');
