package console

import (
	"crypto/sha256"
	"embed"
	"fmt"
	"io/fs"
	"net/http"
	"strings"
)

//go:embed static
var staticFiles embed.FS

// listStaticURLs returns the URLs of the files below static/ that match pattern.
// The content hash in each lets browsers cache the file indefinitely.
func listStaticURLs(pattern string) ([]string, error) {
	var urls []string
	for _, path := range listFiles(staticFiles, "static/"+pattern) {
		content, err := staticFiles.ReadFile(path)
		if err != nil {
			return nil, err
		}
		urls = append(urls, fmt.Sprintf("%s/%s?v=%.6x", rootPath, path, sha256.Sum256(content)))
	}
	return urls, nil
}

func serveStaticFile(w http.ResponseWriter, r *http.Request) {
	path := strings.TrimPrefix(r.URL.Path, rootPath+"/")
	if info, err := fs.Stat(staticFiles, path); err != nil || info.IsDir() {
		http.NotFound(w, r)
		return
	}
	w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	http.ServeFileFS(w, r, staticFiles, path)
}
