export interface TextDifference {
  commonPrefix: string;
  commonSuffix: string;
  /** The characters of each text between the common start and end. */
  firstRest: string[];
  secondRest: string[];
}

export function diffTexts(first: string, second: string): TextDifference {
  const difference = {
    commonPrefix: '',
    commonSuffix: '',
    firstRest: Array.from(first),
    secondRest: Array.from(second),
  };
  const { firstRest, secondRest } = difference;
  while (firstRest.length > 0 && firstRest[0] === secondRest[0]) {
    difference.commonPrefix += firstRest.shift();
    secondRest.shift();
  }
  while (firstRest.length > 0 && firstRest.at(-1) === secondRest.at(-1)) {
    difference.commonSuffix = firstRest.pop() + difference.commonSuffix;
    secondRest.pop();
  }
  return difference;
}
