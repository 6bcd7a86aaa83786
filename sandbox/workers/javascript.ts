import { serveInterpreter } from "./serveInterpreter";
import { interpretJavaScript } from "../interpreters/javascript";

serveInterpreter(() => interpretJavaScript);
