// Decodes the MP3s on standard input. It runs as its own process, as Jest cannot load the decoder.
import { buffer } from "node:stream/consumers";
import { deserialize, serialize } from "node:v8";

import { MPEGDecoder } from "mpg123-decoder";

const decoder = new MPEGDecoder();
await decoder.ready;

const sounds = [];
for (const bytes of deserialize(await buffer(process.stdin))) {
  const { channelData, sampleRate, errors } = decoder.decode(bytes);
  sounds.push({ samples: channelData[0], rate: sampleRate, errors: errors.length });
  await decoder.reset();
}
process.stdout.write(serialize(sounds));
