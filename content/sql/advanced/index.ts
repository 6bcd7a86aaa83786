import earn1 from "./earn-1.json";
import lesson01 from "./lesson-01.json";
import lesson02 from "./lesson-02.json";
import lesson03 from "./lesson-03.json";
import lesson04 from "./lesson-04.json";
import lesson05 from "./lesson-05.json";
import lesson06 from "./lesson-06.json";
import lesson07 from "./lesson-07.json";
import lesson08 from "./lesson-08.json";
import lesson09 from "./lesson-09.json";
import lesson10 from "./lesson-10.json";

export const lessonFiles = [
  lesson01,
  lesson02,
  lesson03,
  lesson04,
  lesson05,
  lesson06,
  lesson07,
  lesson08,
  lesson09,
  lesson10,
];
export const earnFiles = [earn1];
