export default [
  { name: 'Mop', unit: 'piece', description: 'Wet mop complete with its handle.', aka: ['floor mop', 'deck swab', 'string mop'], made: ['{cotton|microfibre}, with handle, {250|350|450} g', 'sponge, with handle'] },
  { name: 'Mop head', unit: 'piece', description: "State the handle's fitting.", aka: ['mop refill', 'spare mop'], made: ['{cotton|microfibre}, {Kentucky|screw socket}, {250|350|450} g'] },
  { name: 'Mop handle', unit: 'piece', description: 'Takes a replaceable head.', aka: ['mop stick'], made: ['{wood|aluminium}, {clamp|screw} fitting'] },
  { name: 'Flat mop', unit: 'piece', description: 'Swivel frame with a washable pad.', aka: ['dust mop'], made: ['{400|600} mm, {complete|refill pad}'] },
  { name: 'Spin mop', unit: 'set', description: 'Round mop with a spinning bucket.', aka: ['magic mop'] },
  { name: 'Mop bucket', unit: 'piece', description: 'Bucket with a wringer.', aka: ['mop wringer', 'mop squeezer'], made: ['{plastic|galvanised}, {12|15} l', 'wheeled, {25|36} l'] },
  { name: 'Wet floor sign', unit: 'piece', description: 'Folding yellow warning stand.', aka: ['caution sign'] },
  { name: 'Floor squeegee', unit: 'piece', description: 'Pushes water off decks and floors.', aka: ['rubber wiper', 'deck squeegee', 'floor wiper'], made: ['{rubber|foam}, {450|550|750} mm, {head only|with handle}'] },
  { name: 'Window squeegee', unit: 'piece', description: 'For bridge windows.', aka: ['glass wiper'], made: ['{250|350|450} mm, {hand|telescopic}'] },
];
