export { layOutCv, type Cv, type CvWording } from './cv';
export { CV_MARGIN, cvHtml } from './cv-html';
export { cvText } from './cv-text';
export * from './document';
export { planImport, type ImportPlan } from './merge';
export { isResume } from './read-entries';
export { Reading } from './reader';
export { writeResume } from './write';
