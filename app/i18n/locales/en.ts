import caseHome from './en/caseHome.json';
import caseList from './en/caseList.json';
import casePackage from './en/casePackage.json';
import citeCheck from './en/citeCheck.json';
import common from './en/common.json';
import excerpts from './en/excerpts.json';
import exhibits from './en/exhibits.json';
import folders from './en/folders.json';
import fileImport from './en/fileImport.json';
import issueCodes from './en/issueCodes.json';
import merging from './en/merging.json';
import outlines from './en/outlines.json';
import parser from './en/parser.json';
import reader from './en/reader.json';
import replace from './en/replace.json';
import reports from './en/reports.json';
import search from './en/search.json';
import settings from './en/settings.json';
import storage from './en/storage.json';
import testimony from './en/testimony.json';
import trial from './en/trial.json';
import video from './en/video.json';
import witnesses from './en/witnesses.json';

export const en = {
  caseHome,
  caseList,
  casePackage,
  citeCheck,
  common,
  excerpts,
  exhibits,
  folders,
  fileImport,
  issueCodes,
  merging,
  outlines,
  parser,
  reader,
  replace,
  reports,
  search,
  settings,
  storage,
  testimony,
  trial,
  video,
  witnesses,
};
