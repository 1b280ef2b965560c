// Writes the sample case's video: a silhouette and the recording's own time. It needs ffmpeg on PATH.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { SAMPLE_RECORDING_DURATION_MS } from '../sample-case/addSampleRecording';

const OUTPUT_PATH = path.join(__dirname, '../sample-case/doe.mp4');
const FONT_PATH =
  require.resolve('@expo-google-fonts/source-code-pro/600SemiBold/SourceCodePro_600SemiBold.ttf');

const isInHead = 'lt(hypot(X-960,Y-400),156)';
const isInShoulders = 'lt(hypot((X-960)/324,(Y-890)/300),1)*lt(Y,890)';
const filters = [
  'color=s=1920x1080:r=1:d=1',
  `geq=lum='if(${isInHead}+${isInShoulders},120,56)':cb=136:cr=123`,
  'scale=640:360',
  // The silhouette is computed once, and repeated for each second.
  'loop=loop=-1:size=1',
  `drawtext=fontfile='${FONT_PATH}':text='%{pts\\:gmtime\\:0\\:%M\\\\\\:%S}':fontsize=24:fontcolor=white:x=w-tw-16:y=16`,
];

// One frame a second and few key frames keep 40 minutes small.
execFileSync(
  'ffmpeg',
  [
    ['-y', '-v', 'error', '-f', 'lavfi', '-i', filters.join(',')],
    ['-t', String(SAMPLE_RECORDING_DURATION_MS / 1000)],
    ['-c:v', 'libx264', '-preset', 'veryslow', '-crf', '32', '-g', '120', '-bf', '0'],
    ['-pix_fmt', 'yuv420p', '-movflags', '+faststart', '-map_metadata', '-1', OUTPUT_PATH],
  ].flat(),
  { stdio: 'inherit' },
);
