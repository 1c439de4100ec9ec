package console

import (
	"embed"
	"fmt"
	"html/template"
	"path"
	"slices"
	"strings"
	"sync"
)

//go:embed templates icons/*.svg
var templateFiles embed.FS

// templateKey identifies templates/<name>.html in one language.
type templateKey struct{ name, language string }

// templateLoader parses a page on first use.
type templateLoader func() (*template.Template, error)

// indexTemplates finds the pages. Each is parsed with the layout, templates/parts/
// and the parts.html of its own directory.
func indexTemplates(locales map[string]*locale) map[templateKey]templateLoader {
	loaders := map[templateKey]templateLoader{}
	sharedFiles := listFiles(templateFiles, "templates/parts/*.html")
	for _, file := range listFiles(templateFiles, "templates/*/*.html") {
		areaParts := path.Join(path.Dir(file), "parts.html")
		if file == areaParts || slices.Contains(sharedFiles, file) {
			continue
		}
		name := strings.TrimSuffix(strings.TrimPrefix(file, "templates/"), ".html")
		for language, locale := range locales {
			loaders[templateKey{name, language}] = sync.OnceValues(func() (*template.Template, error) {
				files := slices.Concat([]string{"templates/layout.html"}, sharedFiles, listFiles(templateFiles, areaParts), []string{file})
				return newTemplate(locale).ParseFS(templateFiles, files...)
			})
		}
	}
	return loaders
}

func newTemplate(locale *locale) *template.Template {
	return template.New("").Funcs(newFormatFuncs(locale)).Funcs(newFieldFuncs(locale)).Funcs(template.FuncMap{
		"icon":       readIcon,
		"staticURLs": listStaticURLs,
		"empty": func(icon, title, advice string) emptyState {
			return emptyState{Icon: icon, Title: title, Advice: advice}
		},
		"link": func(url, label string) link { return link{URL: url, Label: label} },
	})
}

type emptyState struct{ Icon, Title, Advice string }

type link struct{ URL, Label string }

// readIcon returns icons/<name>.svg as inline markup.
func readIcon(name string) (template.HTML, error) {
	markup, err := templateFiles.ReadFile("icons/" + name + ".svg")
	if err != nil {
		return "", fmt.Errorf("read icon: %w", err)
	}
	return template.HTML(strings.TrimSpace(string(markup))), nil
}
