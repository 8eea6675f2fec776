export interface TextDifference {
  commonStart: string;
  commonEnd: string;
  /** The characters of each text between the common start and end. */
  firstRest: string[];
  secondRest: string[];
}

export function diffTexts(first: string, second: string): TextDifference {
  const difference = {
    commonStart: '',
    commonEnd: '',
    firstRest: Array.from(first),
    secondRest: Array.from(second),
  };
  const { firstRest, secondRest } = difference;
  while (firstRest.length > 0 && firstRest[0] === secondRest[0]) {
    difference.commonStart += firstRest.shift();
    secondRest.shift();
  }
  while (firstRest.length > 0 && firstRest.at(-1) === secondRest.at(-1)) {
    difference.commonEnd = firstRest.pop() + difference.commonEnd;
    secondRest.pop();
  }
  return difference;
}
