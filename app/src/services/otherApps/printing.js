// A phone prints from its share sheet.
export {exportFile as printImage} from './fileExport';
